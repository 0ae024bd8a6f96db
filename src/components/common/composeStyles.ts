import { clsx } from 'clsx';

/** Picks styles by name, as `clsx` picks classes: `composeStyles(styles, 'chip', { selected })`. */
export function composeStyles<Styles extends object>(
  styles: Styles,
  ...names: ((keyof Styles & string) | Partial<Record<keyof Styles, boolean>>)[]
): Styles[keyof Styles][] {
  return clsx(names)
    .split(' ')
    .map((name) => styles[name as keyof Styles]);
}
