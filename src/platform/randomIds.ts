import 'react-native-get-random-values';
import { v4 } from 'uuid';
import type { RandomIds } from '../services/randomIds';

export const randomIds: RandomIds = { generateUuid: () => v4() };
