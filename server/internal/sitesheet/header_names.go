package sitesheet

import (
	"strings"

	"fulmara/internal/api"
)

// synonyms lists the whole headers that name a field, besides its id and its label in each language.
var synonyms = map[api.ImportField]string{
	api.ImportFieldName: `site, building, building name, facility, plant, nom, bâtiment, établissement, libellé, centrale,
		nombre, sitio, edificio, emplazamiento, denominación, nome, local, denominação`,
	api.ImportFieldExternalReference: `ref, id, code, site id, site code, site ref, site reference, site number, external id,
		code site, id site, réf site, référence site, référence externe, n° site, numéro de site,
		código, código del sitio, código do local, referencia externa`,
	api.ImportFieldAddress:                  "street, street address, address 1, address line 1, rue, adresse 1, calle, domicilio, endereço, rua, logradouro",
	api.ImportFieldPostcode:                 "postal code, zip, zip code, cp, cep",
	api.ImportFieldTown:                     "city, municipality, commune, localité, ciudad, municipio, población, cidade, concelho",
	api.ImportFieldRegion:                   "county, province, provincia, distrito, uf",
	api.ImportFieldLng:                      "lon, long",
	api.ImportFieldCoordinates:              "gps, position, lat lon, lat lng, lat long, latitude longitude, latitud longitud, geo point, geo point 2d",
	api.ImportFieldCustomerName:             "client name, owner, nom du client, propriétaire, raison sociale, nombre del cliente, propietario, nome do cliente, proprietário",
	api.ImportFieldCustomerEmail:            "email, mail, client email, mail client, courriel, courriel client, correo, correo electrónico, email cliente",
	api.ImportFieldCustomerPhone:            "phone, phone number, tel, client phone, customer telephone, téléphone, tél client, teléfono, telefone, telemóvel",
	api.ImportFieldWidthM:                   "anchura",
	api.ImportFieldHeightM:                  "alto",
	api.ImportFieldLocationFactor:           "cd",
	api.ImportFieldFlashDensity:             "ng, nsg",
	api.ImportFieldInstallationName:         "installation, instalación, instalação",
	api.ImportFieldInstallationType:         "type, protection type, type de protection, type de paratonnerre, tipo, tipo de protección, tipo de pararrayos, tipo de proteção, tipo de para-raios",
	api.ImportFieldLevel:                    "level, lpl, niveau, nivel",
	api.ImportFieldMaker:                    "manufacturer, brand, marque, marca",
	api.ImportFieldDeltaTUs:                 "ΔT, delta t",
	api.ImportFieldInstalledOn:              "installed, install date, date installed, date de pose, installé le",
	api.ImportFieldInspectionIntervalMonths: "interval, périodicité, periodicidad, periodicidade",
	api.ImportFieldLastInspectionOn: `last inspected, last check, last test, last visit, inspection date, date of inspection,
		dernière inspection, dernier contrôle, dernière visite, dernière vérif, date de vérification, date de contrôle,
		última revisión, última verificación, fecha de inspección, fecha de revisión,
		última verificação, última inspecção, data de inspeção`,
}

// keywords lists the folded words that suggest a field inside a longer header, as in "Station_ville".
var keywords = map[api.ImportField][]string{
	api.ImportFieldName:          strings.Fields("name nom nombre nome"),
	api.ImportFieldAddress:       strings.Fields("address street adresse rue direccion calle morada endereco"),
	api.ImportFieldPostcode:      strings.Fields("postcode zipcode zip postal codepost codepostal cp cep"),
	api.ImportFieldTown:          strings.Fields("town city ville commune localidad ciudad municipio localidade cidade"),
	api.ImportFieldCountry:       strings.Fields("country pays pais"),
	api.ImportFieldLat:           strings.Fields("lat latitude latitud"),
	api.ImportFieldLng:           strings.Fields("lng lon long longitude longitud"),
	api.ImportFieldCoordinates:   strings.Fields("gps coordinates coordonnees coordenadas geolocalisation"),
	api.ImportFieldCustomerEmail: strings.Fields("email mail courriel correo"),
	api.ImportFieldCustomerPhone: strings.Fields("phone tel telephone telefono telefone"),
	api.ImportFieldLengthM:       strings.Fields("length longueur largo comprimento"),
	api.ImportFieldWidthM:        strings.Fields("width largeur ancho largura"),
	api.ImportFieldHeightM:       strings.Fields("height hauteur altura"),
}

var (
	// With one of these words, a keyword describes something other than the site: "Billing address".
	otherSubjects = strings.Fields(`customer client cliente billing facturation facturacion faturacao contact contacto
		technician technicien tecnico inspector installation instalacion instalacao insee
		mast mat mastil mastro rod paratonnerre pda pararrayos conductor conducteur descente descentes bajante baixada cable`)
	ignoredWords = strings.Fields("of the in de du des d l la le en del el do da dos das em m cm km ft")
	dateWords    = strings.Fields("date fecha data")
)
