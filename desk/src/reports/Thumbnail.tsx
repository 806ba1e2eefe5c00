import {
  Box,
  Button,
  ButtonBase,
  Dialog,
  DialogActions,
  DialogTitle,
} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import type {DeliveryPhoto} from '@wfs/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {callServer} from '../session/session';
import {colours} from '../theme';

/** A photo needs the user's token, which an image's own request would not carry. */
function usePhotoUrl(path: string): string | undefined {
  const [url, setUrl] = useState<string>();
  const {data} = useQuery({
    queryKey: [path],
    queryFn: () => callServer<Blob>(path, {read: 'blob'}),
    staleTime: Infinity,
    retry: true,
  });
  useEffect(() => {
    if (!data) {
      return undefined;
    }
    const made = URL.createObjectURL(data);
    setUrl(made);
    return () => URL.revokeObjectURL(made);
  }, [data]);
  return url;
}

export function Thumbnail({photo}: {photo: DeliveryPhoto}): ReactElement {
  const url = usePhotoUrl(photo.storage_path);
  const [enlarged, setEnlarged] = useState(false);
  const title = `Delivery photo of order ${photo.order_number}`;
  return (
    <>
      <ButtonBase
        focusRipple
        aria-label={`Enlarge: ${title}`}
        disabled={!url}
        onClick={() => setEnlarged(true)}
        sx={{
          width: 160,
          height: 120,
          borderRadius: 1,
          overflow: 'hidden',
          bgcolor: colours.tint,
        }}>
        {url ? (
          <Box
            component="img"
            src={url}
            alt={title}
            sx={{width: 1, height: 1, objectFit: 'cover'}}
          />
        ) : (
          'Loading…'
        )}
      </ButtonBase>
      <Dialog open={enlarged} maxWidth="lg" onClose={() => setEnlarged(false)}>
        <DialogTitle>{title}</DialogTitle>
        <Box
          component="img"
          src={url}
          alt={title}
          sx={{minHeight: 0, objectFit: 'contain'}}
        />
        <DialogActions>
          <Button href={url ?? ''} download={`${photo.order_number}.jpg`}>
            Download
          </Button>
          <Button onClick={() => setEnlarged(false)}>Close</Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
