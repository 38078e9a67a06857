import { AppError } from '@/domain/app-error';

import { createI18n } from '..';
import { getErrorMessage } from '../error-message';
import { FORMATTERS } from '../formatters';

const i18n = createI18n('en');
const getMessage = (error: unknown) => getErrorMessage(error, i18n.t, FORMATTERS.en);

it('translates the code of an AppError', () => {
  expect(getMessage(new AppError('common.recordNotFound'))).toBe('This record no longer exists.');
});

it('recognizes a full disk in a native error', () => {
  expect(getMessage(new Error('database or disk is full'))).toMatch(/storage is full/);
});

it('keeps the text of an unknown error from the user', () => {
  expect(getMessage(new TypeError('x is undefined'))).toBe(i18n.t('common.errors.unexpected'));
});

it('formats a detail that counts bytes as a size', () => {
  i18n.addResource('en', 'translation', 'common.errors.cancelled', 'Needs {{requiredBytes}}');

  expect(getMessage(new AppError('common.cancelled', { requiredBytes: 5_800_000 }))).toBe(
    'Needs 5.8\u00a0MB',
  );
});
