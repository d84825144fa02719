import { start } from '../start';
import { SandboxFrame } from './SandboxFrame';
import { storage } from './sandboxStorage';

start(storage, SandboxFrame);
