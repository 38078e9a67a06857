import { format } from 'node:util';

/** React Native prints this once when react-native-modal opens its first dialog. */
const REACT_NATIVE_MODAL_WARNING = 'InteractionManager has been deprecated';

/** A test fails if it logs an error or a warning. One that expects to must mock that method. */
const messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...values) => {
    const message = format(...values);
    if (!message.startsWith(REACT_NATIVE_MODAL_WARNING)) messages.push(message);
  };
}

afterEach(() => {
  if (messages.length > 0)
    throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n')}`);
});
