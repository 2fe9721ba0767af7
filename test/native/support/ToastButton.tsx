import {Button} from '@components/atoms/Button';
import {useToast} from '@hooks/useToast';

/** A button labelled "Save" that shows a toast. */
export function ToastButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}
