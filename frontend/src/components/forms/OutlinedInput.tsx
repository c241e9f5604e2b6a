import { use, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { FONT_FAMILIES } from '../../constants/fonts';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../constants/layout';
import { FormSubmitContext } from '../../contexts/FormSubmitContext';
import { createThemedStyles } from '../../hooks/useColors';

export interface OutlinedInputProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** For the one amount that a form is about. */
  isLarge?: boolean;
  /** An IconButton or a unit, inside the right edge. */
  accessory?: ReactNode;
}

/** Belongs on a Card or a Sheet, whose surface color shows behind its label. */
export function OutlinedInput({ isLarge, accessory, ...props }: OutlinedInputProps): ReactElement {
  const styles = useStyles();
  const submitForm = use(FormSubmitContext);
  return (
    <View>
      <TextInput
        mode="outlined"
        aria-label={props.label}
        maxFontSizeMultiplier={isLarge ? 1.2 : 1.5}
        onSubmitEditing={submitForm}
        outlineStyle={styles.outline}
        style={styles.input}
        contentStyle={[
          styles.content,
          isLarge && styles.large,
          props.multiline && styles.multiline,
          accessory ? styles.withAccessory : null,
        ]}
        {...props}
      />
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: { borderRadius: CONTROL_RADIUS },
  input: { backgroundColor: colors.surface },
  // Paper's outline is 2 px taller than its content.
  content: { width: '100%', minHeight: 50 },
  large: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 26 },
  multiline: { minHeight: 88, paddingTop: 14 },
  withAccessory: { paddingRight: MIN_TOUCH_SIZE },
  accessory: {
    position: 'absolute',
    top: 6,
    right: 2,
    bottom: 0,
    minWidth: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
