import { CURRENCIES, type Currency } from '@runclub/domain/money';
import Coins from 'lucide-react-native/icons/coins';
import { type ReactNode, useState } from 'react';
import { ListCard } from '../../ui/card';
import { Chips } from '../../ui/chips';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));

interface CurrencyPickerProps {
  value: Currency;
  onChange: (currency: Currency) => void;
}

export function CurrencyPicker({ value, onChange }: CurrencyPickerProps): ReactNode {
  const [isOpen, setOpen] = useState(false);

  function selectCurrency(currency: Currency): void {
    onChange(currency);
    setOpen(false);
  }

  return (
    <>
      <ListCard>
        <ListRow icon={Coins} title="Currency" subtitle={value} onPress={() => setOpen(true)} />
      </ListCard>
      {isOpen && (
        <Sheet title="Currency" onClose={() => setOpen(false)}>
          <Chips
            label="Currency"
            options={CURRENCY_OPTIONS}
            value={value}
            onChange={selectCurrency}
          />
        </Sheet>
      )}
    </>
  );
}
