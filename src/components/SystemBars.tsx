import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from 'react-native-paper';

/** Keeps the clock and Android's buttons readable over the theme. */
export function SystemBars() {
  const style = useTheme().dark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={style} />
      <NavigationBar style={style} />
    </>
  );
}
