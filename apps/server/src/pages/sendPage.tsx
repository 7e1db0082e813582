import { GLYPH_PATHS } from '@ride/core/design/glyphPaths';
import { LANDSCAPE, LANDSCAPE_PALETTES } from '@ride/core/design/landscape';
import type { FastifyReply } from 'fastify';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { PAGE_STYLES } from './pageStyles';

interface Page {
  title: string;
  /** Further meta and style elements. */
  head?: ReactNode;
  body: ReactNode;
}

export function LandscapeImage() {
  const { width, height, sun, hills, silhouetteTransform } = LANDSCAPE;
  const palette = LANDSCAPE_PALETTES.dusk;
  return (
    <svg
      className="landscape"
      xmlns="http://www.w3.org/2000/svg"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <rect width={width} height={height} fill={palette.sky} />
      <circle {...sun} fill={palette.sun} />
      <path d={hills.back} fill={palette.backHill} />
      <path d={hills.middle} fill={palette.middleHill} />
      <path d={GLYPH_PATHS.horseAndRider} transform={silhouetteTransform} fill={palette.silhouette} />
      <path d={hills.front} fill={palette.frontHill} />
    </svg>
  );
}

/** Sends a public page in the app's design. React escapes all text, so a rider's words never become markup. */
export function sendPage(reply: FastifyReply, { title, head, body }: Page): FastifyReply {
  const html = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>{title}</title>
        <style>{PAGE_STYLES}</style>
        {head}
      </head>
      <body>
        <main>
          <p className="brand">
            <svg width="24" height="24" viewBox="0 0 24 24" aria-hidden>
              <path d={GLYPH_PATHS.horseAndRider} fill="currentColor" />
            </svg>
            Horse Riding Tracker
          </p>
          {body}
        </main>
      </body>
    </html>,
  );
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>${html}`);
}

export function sendNotFoundPage(reply: FastifyReply, title: string, message: string): FastifyReply {
  const body = (
    <>
      <LandscapeImage />
      <h1>{title}</h1>
      <p className="secondary">{message}</p>
    </>
  );
  return sendPage(reply.status(404), { title, body });
}
