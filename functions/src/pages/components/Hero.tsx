/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {isLongTitle, type PublicEvent} from '@foyer/domain/guestView';
import {buildBannerUrl} from '@foyer/domain/links';
import type {ComponentChildren} from 'preact';
import {useBasePath} from '../pageUrls';

/** The banner or the generated cover, with `children` over its lower edge. */
export function Hero({
  event,
  children,
}: {
  event: PublicEvent;
  children: ComponentChildren;
}) {
  const basePath = useBasePath();
  const bannerUrl = buildBannerUrl(basePath, event);
  return (
    <div class={isLongTitle(event.title) ? 'hero long-title' : 'hero'}>
      {bannerUrl ? (
        <img class="banner" src={bannerUrl} alt="Event banner" />
      ) : (
        <img src={`${basePath}/covers/${event.occasionType}.svg`} alt="" />
      )}
      {children}
    </div>
  );
}
