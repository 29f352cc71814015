import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES } from '../../constants/theme';
import { AppText } from './AppText';

const AVATAR_SIZE = 40;

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export const Avatar = ({ name, tone = 'neutral' }) => (
  <View aria-hidden style={[styles.avatar, { backgroundColor: TONES[tone].fill }]}>
    <AppText variant="label" colour={TONES[tone].text} allowFontScaling={false}>
      {getInitials(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
