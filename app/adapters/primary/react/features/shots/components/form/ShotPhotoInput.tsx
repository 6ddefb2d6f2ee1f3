import { PhotoInput } from "@/app/adapters/primary/react/features/photos/components/PhotoInput";

import type { ShotEditor } from "../../viewModels/useShotEditor";
import { useShotPhoto } from "../../viewModels/useShotPhoto";

export function ShotPhotoInput({ editor }: { editor: ShotEditor }) {
	return <PhotoInput {...useShotPhoto(editor)} />;
}
