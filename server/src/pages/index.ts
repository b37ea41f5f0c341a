import { Router } from 'express';
import { limitRate } from '../middleware/rateLimit';
import type { ServerParts } from '../parts';
import { appleAssociation } from './appleAssociation';
import { framed, type PublicPage } from './frame';
import { invitePage } from './invite';
import { privacyPage } from './privacy';
import { termsPage } from './terms';
import { walkLinkPages } from './walkLink';

export function pagesRouter(parts: ServerParts): Router {
  const pages: PublicPage[] = [
    invitePage,
    privacyPage(parts.settings),
    termsPage(parts.settings),
    ...walkLinkPages(parts),
  ];
  const router = Router();
  const limiter = limitRate(parts.rateScale);
  for (const { path, render } of pages) {
    router.get(path, limiter, async (request, response) => {
      const page = await render(request.params);
      if (!page.isListed)
        response.set({ 'X-Robots-Tag': 'noindex, nofollow', 'Cache-Control': 'no-store' });
      response.status(page.status ?? 200).send(framed(page));
    });
  }
  router.get(
    '/.well-known/apple-app-site-association',
    (_request, response) => void response.json(appleAssociation(parts.settings)),
  );
  return router;
}
