import { InvoiceEditorScreen } from './InvoiceEditorScreen';

export const INVOICE_ROUTES = [{ name: 'InvoiceEditor', component: InvoiceEditorScreen }];
