import { createThemedStyles, FONTS, RADII, SPACING } from '../../theme';

/** The box and the text of everything that looks like an input. */
export const useInputStyles = createThemedStyles(colors => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
