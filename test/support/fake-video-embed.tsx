import type { VideoEmbed } from '@/services/video/video-embed';

export function createFakeVideoEmbed(): VideoEmbed {
  return {};
}
