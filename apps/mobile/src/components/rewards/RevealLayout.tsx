import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider } from '../../theme';
import { ActionFooter } from '../navigation/ActionFooter';
import { NavigationBar } from '../navigation/NavigationBar';
import { ScreenLayout } from '../navigation/ScreenLayout';
import { ScrollContent } from '../navigation/ScrollContent';
import { RevealBackdrop, type RevealEffect } from './RevealBackdrop';

interface RevealLayoutProps {
  /** `glow` lights a lamp in the upper third. `rays` appear behind a card after its flip. */
  effect: RevealEffect;
  /** The main button. */
  action: ReactNode;
  onClose?(): void;
  children: ReactNode;
}

/** A reward screen, which is dark whatever the system setting. Its content scrolls. */
export function RevealLayout({
  effect,
  action,
  onClose,
  children,
}: RevealLayoutProps): ReactElement {
  return (
    <ThemeProvider scheme="dark">
      <ScreenLayout
        backdrop={<RevealBackdrop effect={effect} />}
        header={onClose && <NavigationBar onClose={onClose} trailing={null} />}
        footer={<ActionFooter>{action}</ActionFooter>}
      >
        <ScrollContent>{children}</ScrollContent>
      </ScreenLayout>
    </ThemeProvider>
  );
}
