import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet, View} from 'react-native';

import {LeadingIcon} from './leading-icon';
import {Text} from './text';
import {useAnnouncement} from './use-announcement';

/** The red line beside an input. Screen readers announce it. */
export function FieldError({message}: {message: string}) {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <LeadingIcon
        icon={CircleAlert}
        color="error"
        size={18}
        textVariant="secondary"
      />
      <Text role="alert" variant="secondary" color="error" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  text: {flexShrink: 1, minWidth: 0},
});
