import type { PayProblem } from '@finish-tally/core/schemas/payStatement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../constants/layout';
import { TONE_COLORS } from '../../constants/theme';
import { useOpenPath } from '../../hooks/useAppNavigation';
import { useColors } from '../../hooks/useColors';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { Column } from '../layouts/Stack';

function PayProblemLink({ problem, tone }: { problem: PayProblem; tone: 'error' | 'warning' }): ReactElement {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  const date = useFormat().date(problem.date);
  const backgroundColor = useColors()[TONE_COLORS[tone].background];
  return (
    <Touchable onPress={() => openPath(problem.path)} style={[styles.link, { backgroundColor }]}>
      <Icon name={tone === 'error' ? 'alert-circle-outline' : 'alert-outline'} color={tone} />
      <Column fill gap={0}>
        <AppText variant="label" color={tone}>
          {t(`payProblems.${problem.type}.title`, { date })}
        </AppText>
        <AppText variant="secondary" color={tone}>
          {t(`payProblems.${problem.type}.fix`)}
        </AppText>
      </Column>
      <Icon name="chevron-right" color={tone} />
    </Touchable>
  );
}

interface PayProblemLinksProps {
  blockers: PayProblem[];
  warnings?: PayProblem[];
}

/** Each link opens the screen that resolves its problem. */
export function PayProblemLinks({ blockers, warnings = [] }: PayProblemLinksProps): ReactElement {
  return (
    <>
      {blockers.map((problem) => (
        <PayProblemLink key={problem.path} problem={problem} tone="error" />
      ))}
      {warnings.map((problem) => (
        <PayProblemLink key={problem.path} problem={problem} tone="warning" />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
});
