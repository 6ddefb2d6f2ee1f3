import { compileTemplate } from "@/server/html";

interface Layout {
	/** The path of `PUBLIC_URL`, without a trailing slash. */
	basePath: string;
	title: string;
	description: string;
	contentHtml: string;
}

// There is no og:image, because a messenger would keep its copy of the photo after the link is disabled.
export const renderLayout = compileTemplate<Layout>(`<!doctype html>
<html lang="en">
<head>
	<meta charset="utf-8">
	<meta name="viewport" content="width=device-width, initial-scale=1">
	<meta name="robots" content="noindex, nofollow">
	<meta name="theme-color" content="#0D0907">
	<meta name="format-detection" content="telephone=no, date=no">
	<meta property="og:site_name" content="Pucknote">
	<meta property="og:title" content="<%= it.title %>">
	<meta property="og:description" content="<%= it.description %>">
	<title><%= it.title %> · Pucknote</title>
	<link rel="icon" href="<%= it.basePath %>/assets/mark.svg">
	<link rel="stylesheet" href="<%= it.basePath %>/assets/page.css">
</head>
<body>
	<header><img src="<%= it.basePath %>/assets/mark.svg" alt="" width="32" height="32">Pucknote</header>
	<main><%~ it.contentHtml %></main>
	<footer>Pucknote, the espresso shot journal.<br>No ads, no tracking.</footer>
</body>
</html>`);
