import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsSessionExpired } from '../../store/editorSessionSlice';
import { layout } from '../../styles/layout';
import Screen from '../Screen';
import SessionRenewal from './session/SessionRenewal';

/** A Screen of the console. An expired session hides it behind the sign-in form, without unmounting it. */
export default function EditorScreen(screenProps) {
  const isExpired = useSelector(selectIsSessionExpired);
  const isFocused = useIsFocused();
  return (
    <>
      <View style={isExpired ? styles.hidden : layout.fill}>
        <Screen {...screenProps} />
      </View>
      {isExpired && isFocused && <SessionRenewal />}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
