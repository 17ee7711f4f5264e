export { createI18n } from './create-i18n';
export { problemText, useErrorText } from './error-text';
export { useFormat, type Format } from './format';
export { issueText } from './issue-text';
export { TimeContext, useNow, useToday } from './time';
