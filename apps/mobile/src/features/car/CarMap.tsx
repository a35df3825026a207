import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { queryClient } from '@/data';
import { carPresenter, driver } from '@/driver';
import { DriveMap } from '@/features/map/DriveMap';
import { Speakers } from '@/features/voice/Speakers';
import { SPACE } from '@/ui';
import { darkTheme } from '@/ui/theme';

/** The turn card of the car's own template covers the leading third. */
const TEMPLATE_SHARE = 0.33;

/** The map on a CarPlay or Android Auto screen. It is a React root of its own, so it brings its own providers. */
export function CarMap({ window }: { window: { width: number } }): ReactNode {
  const { convoy, course } = useStore(
    carPresenter.state,
    useShallow((state) => ({ convoy: state.convoy, course: state.course })),
  );
  const padding = { top: 0, right: 0, bottom: 0, left: window.width * TEMPLATE_SHARE };
  return (
    <QueryClientProvider client={queryClient}>
      <PaperThemeProvider theme={darkTheme}>
        <DriveMap
          channel={convoy && driver.convoy.channel(convoy.id)}
          mode="follow"
          {...{ course, padding }}
        />
        <View style={styles.speakers}>{convoy && <Speakers convoy={convoy} />}</View>
      </PaperThemeProvider>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ speakers: { position: 'absolute', right: SPACE.l, bottom: SPACE.l } });
