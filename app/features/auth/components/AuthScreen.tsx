import type { ReactNode } from 'react';

import { type IconName, Screen } from '@app/components';

import { AuthHeader } from './AuthHeader';

interface AuthScreenProps {
  icon: IconName;
  /** Names the screen in the bar and on the next screen's Back button. */
  title: string;
  heading: string;
  message: string;
  children: ReactNode;
}

const FORM_WIDTH = 460;

/** The narrow, centred layout of the screens before the tabs. */
export function AuthScreen({
  icon,
  title,
  heading,
  message,
  children,
}: AuthScreenProps): ReactNode {
  return (
    <Screen title={title} titleMode="onScroll" maxWidth={FORM_WIDTH}>
      <AuthHeader icon={icon} title={heading} message={message} />
      {children}
    </Screen>
  );
}
