import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  EMPTY_IMPORT_TARGET,
  previewImport,
  readCsvTable,
  suggestMapping,
} from '.';
import expectedResults from './fixtures/expected.json';

const ANA = {
  name: 'Ana Ruiz',
  email: 'ana@example.test',
  phone: null,
  category: null,
  partySize: 1,
};
const PHONE = '07700 900123';

function previewBytes(bytes) {
  const table = readCsvTable(bytes);
  return previewImport(table, suggestMapping(table), EMPTY_IMPORT_TARGET);
}

describe('the suggested mapping', () => {
  it.each(
    Object.entries(expectedResults).filter(([, result]) => result.guests),
  )('reads %s', (fileName, {guests, invalidRowNumbers}) => {
    const {readyRows, skippedRows} = previewBytes(
      readFileSync(join(__dirname, 'fixtures', fileName)),
    );

    expect(readyRows).toMatchObject(guests);
    expect(skippedRows.map(row => row.rowNumber)).toEqual(invalidRowNumbers);
  });

  it('refuses windows-1252.csv', () => {
    expect(() =>
      previewBytes(readFileSync(join(__dirname, 'fixtures/windows-1252.csv'))),
    ).toThrow('UTF-8');
  });

  it.each([
    [
      'Outlook',
      "First Name,Middle Name,Last Name,Title,E-mail Address,E-mail Type,E-mail Display Name,E-mail 2 Address,Assistant's Phone,Home Phone,Mobile Phone,Business Fax,Spouse,Children,Manager's Name,Categories",
      `Ana,,Ruiz,Dr.,/o=Org/cn=ana,EX,Ana (x@example.test),ana@example.test,555 0100,555 0101,${PHONE},555 0102,Luis,Mateo,Bo,Work;Friends`,
      {phone: PHONE, category: 'Work'},
    ],
    [
      'older Google Contacts',
      'Name,Given Name,Additional Name,Family Name,Yomi Name,Given Name Yomi,Name Prefix,Group Membership,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Organization 1 - Name',
      `Ana Ruiz,Ana,,Ruiz,,,,* myContacts ::: Choir,* Home,ana@example.test,Mobile,${PHONE} ::: 555 0100,Acme`,
      {phone: PHONE, category: 'Choir'},
    ],
    [
      'Apple Contacts through Numbers',
      'Last name,First name,Phone : home,Phone : mobile,Email : home,Email : work',
      `Ruiz,Ana,,\u202a${PHONE}\u202c,,ana@example.test`,
      {phone: PHONE},
    ],
    [
      'Zola',
      'Title,First Name,Last Name,Partner Title,Partner First Name,Partner Last Name,Relationship To Couple,Email Address,Phone Number,Child 1 First Name,Child 1 Last Name,Child 2 First Name,Total Definitely Invited,Total Maybe Invited',
      'Mrs.,Ana,Ruiz,Mr.,Luis,Ruiz,Family,ana@example.test,,Mateo,,,3,0',
      {
        category: 'Family',
        partySize: 3,
        companionNames: ['Luis Ruiz', 'Mateo'],
      },
    ],
    [
      'Zola’s template',
      'Name,Plus One,Email Address,Phone Number,Street Address',
      'Ana Ruiz,Yes,ana@example.test,,2 Main St',
      {partySize: 2, companionNames: []},
    ],
    [
      'The Knot',
      'First Name,Last Name,Party,Phone,Email,My Notes,Ceremony - RSVP,Wedding Day - RSVP,Wedding Day - Thank You Sent',
      'Ana,Ruiz,The Ruiz Family,,ana@example.test,,Regret,Attending,No',
      {household: 'The Ruiz Family'},
    ],
    [
      'Joy',
      'First Name,Last Name,Email (Optional),Phone Number (Optional),Name on Envelope (Optional),Party (Optional),Tags (Optional)',
      'Ana,Ruiz,ana@example.test,,Mr and Mrs Ruiz,ruiz,"Family, Evening"',
      {category: 'Family'},
    ],
    [
      'Eventbrite',
      'Order ID,Buyer first name,Buyer last name,Buyer email,Attendee first name,Attendee last name,Attendee email,Event name,Ticket quantity,Ticket type',
      '10012345678,Bo,Lee,bo@example.test,Ana,Ruiz,ana@example.test,Gala,2,General',
      {partySize: 2},
    ],
    [
      'Luma',
      'api_id,name,first_name,last_name,email,phone_number,created_at,approval_status,checked_in_at,ticket_name',
      `gst-1,,Ana,Ruiz,ana@example.test,${PHONE},2027-01-01,approved,,Standard`,
      {phone: PHONE},
    ],
    [
      'Meetup',
      'Name\tUser ID\tTitle\tEvent Host\tRSVP\tGuests\tRSVPed on\tJoined Group on\tWhat is your email?',
      'Ana Ruiz\tuser 123456\t\tNo\tYes\t1\tMay 2\tMay 1\tana@example.test',
      {partySize: 2},
    ],
    [
      'Mailchimp',
      'Email Address,First Name,Last Name,Phone Number,MEMBER_RATING,OPTIN_TIME,CONFIRM_IP,LEID,TAGS',
      `ana@example.test,Ana,Ruiz,'${PHONE},2,2027-01-01,,123456789,"""VIP"",""Donor"""`,
      {phone: PHONE, category: 'VIP'},
    ],
    [
      'Microsoft Forms',
      'ID,Start time,Completion time,Email,Name,Your full name,Your email address,Will you be attending?,How many people are in your party?',
      '1,,,anonymous,,Ana Ruiz,ana@example.test,"Yes, I’ll be there",2',
      {partySize: 2},
    ],
    [
      'Google Forms',
      'Timestamp,Username,Name (first and last),Are you bringing a plus one?,Plus one’s name,Emergency contact phone,Can we email you?',
      ',ana@example.test,Ana Ruiz,Yes,Luis Ruiz,555 0100,No',
      {partySize: 2, companionNames: ['Luis Ruiz']},
    ],
    [
      'a sheet with adults and children',
      'Guest,Contact Email,Adults,Children,Invite sent',
      'Ana Ruiz,ana@example.test,2,1,No',
      {partySize: 3},
    ],
    [
      'a sheet with a guest count',
      'Guest Name,E-mail,Cell #,# of Guests',
      `Ana Ruiz,ana@example.test,${PHONE},3`,
      {phone: PHONE, partySize: 3},
    ],
    [
      'a sheet with name and surname',
      'NAME,SURNAME,EMAIL,GUESTS',
      'Ana,Ruiz,ana@example.test,2',
      {partySize: 2},
    ],
    [
      'a sheet with camel case headers',
      'firstName,lastName,emailAddress,partySize',
      'Ana,Ruiz,ana@example.test,2',
      {partySize: 2},
    ],
    [
      'a German sheet',
      'Name;Vorname;E-Mail-Adresse;Handy;Gruppe;Anzahl Personen;Zusage',
      `Ruiz;Ana;ana@example.test;${PHONE};Chor;2,0;ja`,
      {phone: PHONE, category: 'Chor', partySize: 2},
    ],
    [
      'a French sheet',
      'Nom;Prénom;Adresse e-mail;Téléphone;Nombre de personnes',
      `Ruiz;Ana;ana@example.test;${PHONE};2`,
      {phone: PHONE, partySize: 2},
    ],
    [
      'a Spanish sheet',
      'Nombre,Apellidos,Correo electrónico,Móvil',
      `Ana,Ruiz,ana@example.test,${PHONE}`,
      {phone: PHONE},
    ],
    [
      'a Japanese sheet',
      '姓,名,メールアドレス,人数',
      '山田,花子,ana@example.test,２',
      {name: '山田花子', partySize: 2},
    ],
    [
      'pretix',
      'Order code,Email,Attendee name,Attendee email',
      'AB1,bo@example.test,Ana Ruiz,ana@example.test',
      {},
    ],
    [
      'a sheet of delegates',
      'Company,Delegate Name,Email',
      'Acme,Ana Ruiz,ana@example.test',
      {},
    ],
    [
      'a sheet with parents’ details',
      'Parent name,Child’s name,Parent phone',
      `Bo Lee,Ana Ruiz,${PHONE}`,
      {email: null, phone: PHONE},
    ],
    [
      'a sheet with one contact column',
      'Name,Email or phone',
      `Ana Ruiz,${PHONE}`,
      {email: null, phone: PHONE},
    ],
    [
      'a form that counts other guests',
      'Name,Email,Number of guests (not including you)',
      'Ana Ruiz,ana@example.test,2',
      {partySize: 3},
    ],
    [
      'a sheet in an unlisted language',
      'Vārds,E-pasts',
      'Ana Ruiz,ana@example.test',
      {},
    ],
  ])('reads %s', (_source, header, row, expectedFields) => {
    expect(previewBytes(Buffer.from(`${header}\n${row}`))).toMatchObject({
      readyRows: [{...ANA, ...expectedFields}],
      skippedRows: [],
    });
  });
});
