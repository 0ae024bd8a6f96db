import type { Language } from '../../src/domain/model';
import { createI18n } from '../../src/i18n/createI18n';
import { translateNotification } from '../../src/i18n/translateNotification';

function translateFeedback(language: Language, count: number) {
  return translateNotification(
    { family: 'feedback', resistedCount: count, withinQuotaDayCount: count },
    createI18n(language).t,
  );
}

test.each([
  ['en', 1, '1 craving resisted this week', 'You kept to your goal on 1 day in the past week.'],
  ['en', 3, '3 cravings resisted this week', 'You kept to your goal on 3 days in the past week.'],
  ['fr', 1, '1 envie surmontée cette semaine', 'Objectif tenu 1\u00a0jour'],
  ['fr', 2, '2 envies surmontées cette semaine', 'Objectif tenu 2\u00a0jours'],
] as const)('writes the %s feedback for a count of %i', (language, count, title, body) => {
  expect(translateFeedback(language, count)).toEqual({
    title,
    body: expect.stringContaining(body),
  });
});

test('uses neutral lines for counts of zero', () => {
  expect(translateFeedback('en', 0)).toEqual({
    title: 'Your week at a glance',
    body: 'Take a moment to look back on the last seven days.',
  });
});

test('treats zero as singular in French', () => {
  expect(createI18n('fr').t('notifications.messages.feedback.resisted', { count: 0 })).toBe(
    '0 envie surmontée cette semaine',
  );
});

test.each(['en', 'fr'] as const)('has 30 distinct consecutive encouragements in %s', (language) => {
  const { t } = createI18n(language);
  const bodies = Array.from(
    { length: 30 },
    (_, offset) =>
      translateNotification({ family: 'encouragement', sequenceNumber: 20_845 + offset }, t).body,
  );
  expect(new Set(bodies).size).toBe(30);
});

test.each(['en', 'fr'] as const)('never mentions smoking on the lock screen in %s', (language) => {
  const messages = createI18n(language).t('notifications.messages', { returnObjects: true });
  expect(JSON.stringify(messages)).not.toMatch(/smok|cigarette|\bfum|tabac|tobacco/i);
});
