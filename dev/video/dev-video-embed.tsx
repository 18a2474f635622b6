import type { VideoEmbed } from '@/services/video/video-embed';

export function createDevVideoEmbed(): VideoEmbed {
  return {};
}
