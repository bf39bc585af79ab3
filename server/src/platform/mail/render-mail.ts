import type { Organisation } from '@bunkbell/core/accounts/schemas';
import escapeHtml from 'escape-html';
import { getAppUrl, type Context } from '../context';

/** Plain text throughout. `renderMail` escapes it. */
export interface MailContent {
  subject: string;
  paragraphs: string[];
  /** A two-column table below the paragraphs. */
  rows?: { label: string; value: string }[];
  /** A button that opens the app at `screenPath`, such as `/balance`. */
  action?: { label: string; screenPath: string };
  footnote?: string;
}

type Sender = Pick<Organisation, 'name' | 'contactEmail' | 'contactPhone'>;

function renderParagraph(paragraph: string): string {
  return `<p style="margin:0 0 16px">${escapeHtml(paragraph).replace(/\r?\n/g, '<br>')}</p>`;
}

function renderTable(rows: NonNullable<MailContent['rows']>): string {
  const cellStyle = 'padding:10px 0;border-top:1px solid #E1E7F0';
  const tableRows = rows.map(
    ({ label, value }) =>
      `<tr><td style="${cellStyle};color:#55657D">${escapeHtml(label)}</td>` +
      `<td align="right" style="${cellStyle};font-weight:600">${escapeHtml(value)}</td></tr>`,
  );
  return `<table width="100%" cellspacing="0" style="margin:0 0 16px">${tableRows.join('')}</table>`;
}

function renderButton(label: string, url: string): string {
  const style = 'display:inline-block;padding:14px 24px;border-radius:14px;background:#12305C;color:#FFFFFF';
  return `<a href="${escapeHtml(url)}" style="${style};font-weight:700;text-decoration:none">${escapeHtml(label)}</a>`;
}

export function renderMail(context: Pick<Context, 'publicUrl'>, sender: Sender, content: MailContent) {
  const { paragraphs, rows, action, footnote } = content;
  const subject = content.subject.replace(/\s+/g, ' ');
  const signature = [sender.name, sender.contactEmail, sender.contactPhone].filter(Boolean).join(' · ');
  const footerLines = footnote ? [signature, footnote] : [signature];

  const textBlocks = [
    ...paragraphs,
    rows?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${getAppUrl(context, action.screenPath)}`,
    ...footerLines,
  ];
  const html = `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px 12px;background:#F3F5FA;color:#0E1B2E;font:15px/1.5 Inter,Arial,sans-serif">
<div style="max-width:560px;margin:auto;overflow-wrap:anywhere">
<div style="padding:24px;border-radius:16px 16px 0 0;background:#12305C">
<div style="color:#FFB938;font-size:13px;font-weight:700">${escapeHtml(sender.name)}</div>
<h1 style="margin:4px 0 0;color:#FFFFFF;font-size:22px;line-height:1.3">${escapeHtml(subject)}</h1></div>
<div style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
${paragraphs.map(renderParagraph).join('')}${rows ? renderTable(rows) : ''}
${action ? renderButton(action.label, getAppUrl(context, action.screenPath)) : ''}</div>
<div style="padding:16px 24px;color:#55657D;font-size:13px">${footerLines.map(renderParagraph).join('')}</div>
</div></body></html>`;
  return { subject, text: textBlocks.filter(Boolean).join('\n\n'), html };
}
