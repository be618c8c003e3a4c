import { corner, size, space, themedStyles, typeface } from '@/theme';

/** The box that every field shares, and the value inside it. */
export const useFieldStyles = themedStyles((palette) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.well,
  },
  focused: { borderColor: palette.text },
  invalid: { borderColor: palette.alarm },
  value: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    paddingLeft: 0,
    fontFamily: typeface.medium,
    fontSize: 15,
    color: palette.text,
    // The box shows focus, in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: { color: palette.quiet },
}));
