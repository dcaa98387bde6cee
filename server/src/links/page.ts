import { APP_NAME, tokens } from '@league/cards';
import type { FastifyReply, FastifyRequest } from 'fastify';
import escape from 'lodash-es/escape.js';

const { colors } = tokens;

/** Markup that is safe to put in a page as it is. */
export interface Html {
  markup: string;
}

type Insert = string | number | Html | readonly Html[];

const markupOf = (insert: Insert): string =>
  typeof insert === 'object'
    ? [insert]
        .flat()
        .map(part => part.markup)
        .join('')
    : escape(String(insert));

/** A template in which every inserted string stays text. */
export const markup = (
  literals: TemplateStringsArray,
  ...inserts: Insert[]
): Html => ({
  markup: String.raw({ raw: literals }, ...inserts.map(markupOf)),
});

const STYLE = markup`
*{box-sizing:border-box}
body{margin:0;background:${colors.screen};color:${colors.ink};font:16px/1.5 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
main{max-width:520px;margin:auto;padding:24px 20px 40px;text-align:center}
h1{margin:8px 0;font-size:22px;line-height:1.3}
h1 span{display:inline-block}
p{margin:8px 0;color:${colors.muted}}
img{display:block;width:100%;height:auto;margin:16px 0;border:1px solid ${colors.line};border-radius:20px}
a{display:block;margin-top:8px;padding:12px;border-radius:26px;color:${colors.amber};font-weight:600;text-decoration:none}
a:active{opacity:.7}
a.action{margin-top:20px;border:1px solid ${colors.actionLine};background:${colors.action};color:${colors.ink}}
table{width:100%;margin-top:16px;border-collapse:collapse;table-layout:fixed;font-size:14px}
th,td{padding:8px 4px;border-bottom:1px solid ${colors.line};vertical-align:top}
ul{margin:0;padding:0;list-style:none}
li+li{margin-top:8px}
li{line-height:1.25}
tbody th{color:${colors.gold}}`;

/** The way into the phone app at `path`, such as `m/TOKEN`, and into its browser build. */
export const appLinks = (path: string): Html => markup`
<a class="action" href="leaguemanager://${path}">Open in the app</a>
<a href="/app/${path}">Open in the browser</a>`;

/** The app asks for a link's data at the address of its page. */
export const wantsJson = ({ headers }: FastifyRequest): boolean =>
  /application\/json/i.test(headers.accept ?? '');

export interface Page {
  title: string;
  /** What a messaging app shows for the link, by Open Graph property without its `og:`. */
  preview?: Record<string, string | number>;
  body: Html;
}

/** A small page that needs no script and stays out of search engines. */
export const sendPage = (
  reply: FastifyReply,
  { title, preview, body }: Page,
): FastifyReply => {
  const tags = Object.entries({
    site_name: APP_NAME,
    type: 'website',
    title,
    ...preview,
  }).map(
    ([name, content]) =>
      markup`<meta property="og:${name}" content="${content}">\n`,
  );
  const page = markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="${colors.screen}">
<meta name="twitter:card" content="summary_large_image">
<title>${title}</title>
${tags}<link rel="icon" href="data:,">
<style>${STYLE}</style>
</head>
<body><main>${body}</main></body>
</html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(page.markup);
};
