import {StyleSheet, View} from 'react-native';

import {Wordmark} from './Wordmark';

export function SplashView() {
  return (
    <View style={styles.splash}>
      <Wordmark />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
