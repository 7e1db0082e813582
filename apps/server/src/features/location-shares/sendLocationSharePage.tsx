import type { FastifyReply } from 'fastify';
import { LandscapeImage, sendNotFoundPage, sendPage } from '../../pages/sendPage';
import { LIVE_PAGE_STYLES, LivePage } from './LivePage';
import type { findLocationShare } from './locationShareService';

const REFRESH_INTERVAL_SEC = 20;

export function sendLocationSharePage(
  reply: FastifyReply,
  share: Awaited<ReturnType<typeof findLocationShare>>,
  nowMs: number,
): FastifyReply {
  // A link that was shared offline is unknown until the phone reconnects, so that page refreshes too.
  const isFinal = share?.status === 'finished' || share?.status === 'stopped';
  if (!isFinal) reply.header('refresh', REFRESH_INTERVAL_SEC);
  if (!share) {
    return sendNotFoundPage(
      reply,
      'This link isn’t active',
      'A live link starts working once the rider’s phone has a signal, and expires after 24 hours.',
    );
  }

  const riderName = share.displayName ?? 'Your rider';
  if (share.snapshot) {
    const receivedMs = Date.parse(share.receivedAt);
    return sendPage(reply, {
      title: `Follow ${riderName} live`,
      head: <style>{LIVE_PAGE_STYLES}</style>,
      body: (
        <LivePage riderName={riderName} snapshot={share.snapshot} receivedMs={receivedMs} nowMs={nowMs} />
      ),
    });
  }

  const title = share.status === 'stopped' ? `${riderName} stopped sharing` : `${riderName} has finished`;
  const body = (
    <>
      <LandscapeImage />
      <h1>{title}</h1>
      <p className="secondary">Their position and route are no longer shown here.</p>
    </>
  );
  return sendPage(reply, { title, body });
}
