import AsyncStorage from '@react-native-async-storage/async-storage';
import type {z} from 'zod';

/** A value that is damaged counts as absent. */
export async function readPreference<T>(
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  const stored = await AsyncStorage.getItem(key);
  try {
    return schema.parse(JSON.parse(stored ?? ''));
  } catch {
    return undefined;
  }
}

export const writePreference = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const erasePreferences = (): Promise<void> => AsyncStorage.clear();
