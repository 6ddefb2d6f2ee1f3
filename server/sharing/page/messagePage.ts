import { compileTemplate } from "@/server/html";

import { renderLayout } from "./layout";

interface Message {
	title: string;
	description: string;
}

const renderContent = compileTemplate<Message>(`
<div class="message">
	<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M8 7H7a5 5 0 0 0 0 10h3M14 7h3a5 5 0 0 1 3 9M8 12h4M3 3l18 18"/></svg>
	<h1><%= it.title %></h1>
	<p><%= it.description %></p>
</div>`);

export function renderMessagePage(basePath: string, message: Message): string {
	return renderLayout({ basePath, ...message, contentHtml: renderContent(message) });
}
