import { format } from 'node:util';

/** A test fails if it logs an error or a warning. One that expects to must mock that method. */
const messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...values) => void messages.push(format(...values));
}

afterEach(() => {
  if (messages.length > 0)
    throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n')}`);
});
