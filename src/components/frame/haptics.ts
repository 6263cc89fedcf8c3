import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export async function tapLightly(): Promise<void> {
  try {
    if (Platform.OS === 'ios') await impactAsync(ImpactFeedbackStyle.Light);
    // The one Android call that needs no VIBRATE permission, with an effect that old versions have.
    if (Platform.OS === 'android') await performAndroidHapticsAsync(AndroidHaptics.Context_Click);
  } catch {
    // A device without haptics has still saved.
  }
}
