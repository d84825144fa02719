import AsyncStorage from '@react-native-async-storage/async-storage';

import { start } from './start';

start(AsyncStorage);
