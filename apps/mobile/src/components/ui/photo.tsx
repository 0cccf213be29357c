import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useMemo } from 'react';

import { bearer } from '@/api/client';
import { settings } from '@/lib/settings';
import { useSession } from '@/store/session';

const SERVER_ROOT = settings.apiUrl.replace(/^(\w+:\/\/[^/]+).*$/, '$1/');

type Props = Omit<ImageProps, 'source'> & {
  /** A URL that the server gave, or a local file's. */
  url: string;
};

/** Size it with `style`. The token goes to our own server only, and nothing is cached on disk to outlive a sign-out. */
export function Photo({ url, ...props }: Props): ReactElement {
  const token = useSession()?.token;
  const source = useMemo(() => {
    const uri = url.replace(/^\//, SERVER_ROOT);
    return token && uri.startsWith(SERVER_ROOT)
      ? { uri, headers: bearer(token) }
      : { uri };
  }, [token, url]);
  return (
    <Image source={source} contentFit="cover" cachePolicy="memory" {...props} />
  );
}
