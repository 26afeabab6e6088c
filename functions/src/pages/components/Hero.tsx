/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {PublicEvent} from '@foyer/domain/guestView';
import {buildBannerUrl} from '@foyer/domain/links';
import type {ComponentChildren} from 'preact';
import {useBasePath} from '../pageUrls';

/** A longer title reaches the light part of the image, so it gets smaller type and a darker scrim. */
const MAX_SHORT_TITLE_LENGTH = 50;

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
    <div
      class={
        event.title.length > MAX_SHORT_TITLE_LENGTH ? 'hero long-title' : 'hero'
      }>
      {bannerUrl ? (
        <img class="banner" src={bannerUrl} alt="Event banner" />
      ) : (
        <img src={`${basePath}/covers/${event.occasionType}.svg`} alt="" />
      )}
      {children}
    </div>
  );
}
