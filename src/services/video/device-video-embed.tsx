import type { VideoEmbed } from './video-embed';

export function createDeviceVideoEmbed(): VideoEmbed {
  return {};
}
