import type { DatasetRow } from '../../../server/contract/catalogRows';
import { SourceFooter } from './SourceFooter';

type Props = {
  dataset: DatasetRow | undefined;
  /** A page about this medication; without it, the link opens the dataset's page. */
  url?: string;
  hasDivider?: boolean;
};

/** The footer of a block whose facts have their dataset's date. */
export const DatasetFooter = ({ dataset, url, hasDivider }: Props) =>
  dataset && (
    <SourceFooter
      publisher={dataset.publisher}
      date={dataset.updated_at}
      url={url ?? dataset.url}
      hasDivider={hasDivider}
    />
  );
