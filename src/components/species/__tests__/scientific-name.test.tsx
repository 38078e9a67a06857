import { render, screen } from '@testing-library/react-native';

import { ScientificName } from '../scientific-name';

it.each([
  ['rana-dalmatina', 'probable', 'Rana cf. dalmatina', 'cf.'],
  ['pelophylax-sp', 'genus', 'Pelophylax sp.', 'sp.'],
] as const)(
  'sets %s (%s) in italics with the qualifier upright',
  (speciesId, identification, name, qualifier) => {
    render(<ScientificName taxon={{ speciesId, identification }} />);

    expect(screen.getByText(name)).toHaveStyle({ fontStyle: 'italic' });
    expect(screen.getByText(qualifier)).toHaveStyle({ fontStyle: 'normal' });
  },
);
