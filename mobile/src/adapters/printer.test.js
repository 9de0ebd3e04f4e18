import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const createError = (code) => Object.assign(new Error(code), { code });

it('creates a PDF in A4, where the default is US Letter', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });

  await printer.createPdf('<p>Plan</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Plan</p>', width: 595, height: 842 }),
  );
});

it('resolves when the user closes the iOS print dialog', async () => {
  printAsync.mockRejectedValue(createError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.printHtml('<p>Key</p>')).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createError('ERR_PRINTING_JOB_FAILED'));

  await expect(printer.printHtml('<p>Key</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
