/** The combinations of theme, language and screen size in which each state is visited. */
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

export const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  (['en', 'fr'] as const).flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${viewport.width}-${language}-${colorScheme}`,
      language,
      options: {
        viewport,
        colorScheme,
        locale: LOCALES[language],
        contextOptions: { reducedMotion: 'reduce' as const },
      },
    })),
  ),
);
