import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {THEMES} from '@constants/theme';
import {createPaperTheme} from '@constants/theme/paperTheme';
import {ThemeContext} from '@context/ThemeContext';

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>
        <View style={[styles.page, {backgroundColor: theme.colors.page}]}>
          {children}
        </View>
      </PaperProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
