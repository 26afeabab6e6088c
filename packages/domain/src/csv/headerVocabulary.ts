import type {CsvField} from './types';

/**
 * Column headers by field, as comma-separated lists in their usual spelling: English first, then
 * German, French, Spanish, Portuguese, Italian, Dutch, the Nordic languages and others.
 */
export const HEADERS_BY_FIELD: Partial<Record<CsvField, string>> = {
  name: `name, full name, fullname, names, name surname, name and surname, first and last name, first last name,
    vor und nachname, vollständiger name, nom, nom complet, nom et prénom, prénom et nom, nom prénom, prénom nom,
    nombre, nombres, nombre completo, nombre y apellido, nombre y apellidos, nome, nome completo, nome e cognome,
    nominativo, naam, volledige naam, namn, navn, nimi, imię i nazwisko, jméno, jméno a příjmení, név, nume,
    ad soyad, adı soyadı, isim, nama, nama lengkap, họ và tên, họ tên, фио, имя, ім'я, όνομα, ονοματεπώνυμο,
    姓名, 名字, 氏名, 名前, お名前, 이름, 성명, الاسم, שם, שם מלא, नाम, ชื่อ`,
  firstName: `first name, firstname, first, fname, given name, given names, forename, forenames, vorname, prénom,
    primeiro nome, nome próprio, voornaam, förnamn, fornavn, etunimi, imię, keresztnév, prenume, ad, adı, 名`,
  middleName: `middle name, middle, additional name, weitere vornamen, zweiter vorname, deuxième prénom,
    segundo nombre, tussenvoegsel`,
  lastName: `last name, lastname, last, lname, surname, family name, nachname, familienname, nom de famille,
    apellido, apellidos, sobrenome, apelido, cognome, achternaam, efternamn, etternavn, efternavn, sukunimi,
    nazwisko, příjmení, vezetéknév, soyad, soyadı, фамилия, прізвище, επώνυμο, 姓, שם משפחה`,
  email: `email, emails, mail, email address, emailaddress, email id, mail id, mail address, email adresse,
    mailadresse, adresse email, adresse mail, adresse de messagerie, courriel, mél, correo, correo electrónico,
    dirección de correo electrónico, endereço de email, indirizzo email, posta elettronica, emailadres, e post,
    epost, e postadress, e postadresse, sähköposti, adres email, e posta, почта, эл почта, электронная почта,
    邮箱, 电子邮件, 电子邮箱, 電子郵件, メール, メールアドレス, 이메일, البريد الإلكتروني, אימייל, ईमेल, อีเมล`,
  phone: `phone, phones, phonenumber, telephone, tel, mobile, mob, cell, cellphone, whatsapp, contact number,
    contact no, telefon, telefonnummer, handy, handynummer, mobil, mobiltelefon, mobilnummer, portable,
    numéro de téléphone, teléfono, móvil, celular, telefone, telemóvel, cellulare, telefoon, telefoonnummer,
    mobiel, tlf, puhelin, numer telefonu, no hp, số điện thoại, телефон, τηλέφωνο, 电话, 電話, 手机, 手机号, 電話番号,
    전화번호, 연락처, الهاتف, رقم الهاتف, טלפון, फ़ोन`,
  category: `category, categories, group, groups, group name, guest type, kategorie, kategorien, gruppe, catégorie,
    groupe, categoría, grupo, gruppo, categorie, groep, kategori, grupp, ryhmä, kategoria, grupa, grup,
    категория, группа, 类别, 分组, グループ, 그룹`,
  partySize: `party size, partysize, group size, household size, guest count, headcount, head count, party count,
    number in party, in party, party of, total guests, total in party, total invited, total definitely invited,
    number attending, number invited, people, persons, pax, seats, anzahl, personen, anzahl personen,
    personenzahl, anzahl gäste, personnes, nombre de personnes, nombre d'invités, personas, número de personas,
    número de invitados, pessoas, número de pessoas, persone, numero di persone, aantal, aantal personen,
    antal, antall, liczba osób, kişi sayısı, количество, 人数, 인원`,
  household: `household, household name, household id, party name, party id, haushalt, foyer`,
  attendance: `rsvp, rsvp status, rsvp response, attending, attendance, attendee status, approval status,
    registration status, coming, going, zusage, teilnahme, présence, présent, asistencia, asiste, confirmación,
    presença, confirmação, presenza, partecipa, aanwezig, osa, 出欠`,
};
