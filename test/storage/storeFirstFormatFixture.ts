import AsyncStorage from '@react-native-async-storage/async-storage';

import fixture from './firstFormat.json';

/** Fills every store as format version 1 wrote it. The fixture's existing keys never change. */
export async function storeFirstFormatFixture() {
  await AsyncStorage.multiSet(
    Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}
