import { create, parseDependencies } from 'mathjs/number';

export const { parse } = create({ parseDependencies });
