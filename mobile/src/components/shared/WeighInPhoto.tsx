import { useWeighInPhoto } from '@/services/queries/weighIns';
import { NotLoaded } from './Loaded';
import { ZoomablePhoto } from './ZoomablePhoto';

export function WeighInPhoto({ weighInId }: { weighInId: string }) {
  const photo = useWeighInPhoto(weighInId);
  return photo.data ? <ZoomablePhoto uri={photo.data} /> : <NotLoaded query={photo} />;
}
