import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { parseVideoLink, type VideoLinkError } from '@/lib/jam/video-link';

const ERROR_MESSAGES: Record<VideoLinkError, string> = {
  empty: 'Paste a link to a video first.',
  unsupportedScheme: 'Only web links work here. Use one that starts with https://.',
  insecure: 'Only secure pages can open here. Use a link that starts with https://.',
  hasCredentials: 'Links with a user name or password can’t be used.',
  malformed: 'That doesn’t look like a web link. Copy the video’s whole address.',
};

type VideoLinkFormProps = { text: string; onChangeText: (text: string) => void; onSubmit: (url: string) => void };

export function VideoLinkForm({ text, onChangeText, onSubmit }: VideoLinkFormProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitLink(): void {
    const result = parseVideoLink(text);
    if (result.status === 'valid') onSubmit(result.url);
    else setErrorMessage(ERROR_MESSAGES[result.error]);
  }

  return (
    <>
      <TextField
        label="Link to a video"
        icon="link"
        inputMode="url"
        enterKeyHint="go"
        value={text}
        errorMessage={errorMessage}
        onChangeText={(value) => {
          setErrorMessage(undefined);
          onChangeText(value);
        }}
        onSubmitEditing={submitLink}
      />
      <Text variant="caption" isMuted align="center">
        The page opens above your pads. It can’t see your files or your progress.
      </Text>
      <Button label="Load video" icon="play" onPress={submitLink} />
    </>
  );
}
