import {Button} from '@mui/material';
import {Pencil} from 'lucide-react';
import type {ReactElement} from 'react';
import {LinkBase, useResourceContext} from 'react-admin';

export function EditLink({id}: {id: string}): ReactElement {
  return (
    <Button
      component={LinkBase}
      to={`/${useResourceContext()}/${id}`}
      variant="contained"
      startIcon={<Pencil size={16} />}>
      Edit
    </Button>
  );
}
