import { compileTemplate } from "@/server/html";

import type { MailContent } from "./mailer";

interface MailParts {
	subject: string;
	heading: string;
	introduction: string;
	code?: string;
	instructions: string;
	footnote: string;
}

// Tables and inline styles, because many mail clients ignore style sheets and modern layout.
const renderHtml = compileTemplate<MailParts>(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title><%= it.subject %></title>
</head>
<body style="margin:0;background:#0D0907">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#0D0907">
<tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font:16px/1.5 Manrope,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#BFAE9F;word-break:break-word">
<tr><td style="padding:0 4px 16px;font-size:20px;font-weight:800;color:#DB7C45">Pucknote</td></tr>
<tr><td style="padding:24px;background:#19120E;border:1px solid #35281F;border-radius:18px">
<h1 style="margin:0 0 12px;font-size:23px;line-height:1.25;color:#F6EEE4"><%= it.heading %></h1>
<p style="margin:0 0 16px"><%= it.introduction %></p>
<% if (it.code) { %>
<p style="margin:0 0 16px;padding:16px;background:#251B15;border-radius:14px;text-align:center;font-size:32px;font-weight:800;letter-spacing:6px;color:#EDB873"><%= it.code %></p>
<% } %>
<p style="margin:0"><%= it.instructions %></p>
</td></tr>
<tr><td style="padding:16px 4px 0;font-size:13px;color:#9C8B7E"><%= it.footnote %></td></tr>
</table>
</td></tr>
</table>
</body>
</html>`);

export function renderMail(parts: MailParts): MailContent {
	const { subject, heading, introduction, code, instructions, footnote } = parts;
	const paragraphs = [heading, introduction, code, instructions, footnote].filter(Boolean);
	return { subject, text: `${paragraphs.join("\n\n")}\n`, html: renderHtml(parts) };
}
