import { lightPalette } from '../../../theme/tokens';
import { createMarkup } from './html';

const { onSurface, onSurfaceVariant, outlineVariant, success, warning, error } = lightPalette;

export const logbookStyles = createMarkup`
  @page { size: A4; margin: 15mm; }
  body { margin: 0; color: ${onSurface}; font: 10pt/1.4 -apple-system, Roboto, Arial, sans-serif; }
  h1 { margin: 4pt 0 0; font-size: 24pt; line-height: 1.2; }
  h2 { margin: 18pt 0 4pt; font-size: 13pt; break-after: avoid; }
  p, dd { margin: 0; }
  dl { display: flex; gap: 36pt; margin: 10pt 0; padding: 8pt 0; }
  dl { border-top: 1.5pt solid ${onSurface}; border-bottom: 0.5pt solid ${outlineVariant}; }
  dd { font-size: 12pt; font-weight: 600; }
  dt, th { color: ${onSurfaceVariant}; font-size: 8.5pt; font-weight: 600; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 12pt 5pt 0; text-align: left; vertical-align: top; }
  th, td { border-bottom: 0.5pt solid ${outlineVariant}; }
  .subtitle { font-size: 13pt; overflow-wrap: anywhere; }
  .text { white-space: pre-wrap; overflow-wrap: anywhere; }
  .compact { width: 1%; white-space: nowrap; }
  .author { width: 14%; }
  .muted { color: ${onSurfaceVariant}; }
  .success { color: ${success}; font-weight: 600; }
  .warning { color: ${warning}; font-weight: 600; }
  .error { color: ${error}; font-weight: 600; }
`;
