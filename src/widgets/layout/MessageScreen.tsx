import type { ReactNode } from 'react';

import { useBackAction } from '../../features/navigation/useBackAction';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';

type Props = { title?: string; action?: ReactNode; children: ReactNode };

/** A screen whose usual content is unavailable: a header with Back, above an explanation. */
export const MessageScreen = ({ title, action, children }: Props) => (
  <Screen>
    <ScreenHeader title={title} onBack={useBackAction()}>
      {action}
    </ScreenHeader>
    <PageScrollView>{children}</PageScrollView>
  </Screen>
);
