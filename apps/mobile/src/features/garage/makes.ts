const MAKES =
  'Abarth,Acura,Alfa Romeo,Alpine,Aston Martin,Audi,Austin,Bentley,BMW,Bugatti,Buick,BYD,Cadillac,Caterham,Chevrolet,Chrysler,Citroën,Cupra,Dacia,Daihatsu,Datsun,Dodge,Ferrari,Fiat,Ford,Genesis,GMC,Holden,Honda,Hyundai,Infiniti,Jaguar,Jeep,Kia,Lamborghini,Lancia,Land Rover,Lexus,Lincoln,Lotus,Maserati,Mazda,McLaren,Mercedes-Benz,MG,Mini,Mitsubishi,Morgan,Nissan,Opel,Peugeot,Plymouth,Polestar,Pontiac,Porsche,Ram,Renault,Rivian,Rolls-Royce,Saab,SEAT,Škoda,Subaru,Suzuki,Tesla,Toyota,Triumph,TVR,Vauxhall,Volkswagen,Volvo'.split(
    ',',
  );

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[^a-z]/gi, '')
    .toLowerCase();

export function suggestMakes(typed: string): string[] {
  const start = plain(typed) === 'vw' ? 'volks' : plain(typed);
  return start && !MAKES.includes(typed)
    ? MAKES.filter((make) => plain(make).startsWith(start)).slice(0, 4)
    : [];
}
