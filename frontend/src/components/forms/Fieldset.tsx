import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useColors';
import { AppText } from '../basics/AppText';
import { Card } from '../layouts/Card';
import { Column, Row } from '../layouts/Stack';

interface FieldsetProps {
  title: string;
  description?: string;
  stepNumber?: number;
  children: ReactNode;
}

/** A titled group of fields. */
export function Fieldset({ title, description, stepNumber, children }: FieldsetProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Row>
        {stepNumber !== undefined && (
          <View style={styles.step}>
            <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1.2}>
              {stepNumber}
            </AppText>
          </View>
        )}
        <Column fill gap={0}>
          <AppText role="heading" aria-level={2} variant="strong">
            {title}
          </AppText>
          {description ? <AppText variant="secondary">{description}</AppText> : null}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.primary,
  },
}));
